// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

/// The functions of Multicall3 that the server calls.
contract Multicall {
    struct Call { address target; bool allowFailure; bytes data; }
    struct Outcome { bool succeeded; bytes data; }

    function aggregate3(Call[] calldata calls) external payable returns (Outcome[] memory outcomes) {
        outcomes = new Outcome[](calls.length);
        for (uint256 i; i < calls.length; i++) {
            (bool succeeded, bytes memory data) = calls[i].target.call(calls[i].data);
            require(succeeded || calls[i].allowFailure);
            outcomes[i] = Outcome(succeeded, data);
        }
    }

    function getEthBalance(address owner) external view returns (uint256) {
        return owner.balance;
    }
}

/// Quotes a rollup's L1 data fee by size. anvil does not charge it.
contract L1FeeOracle {
    function getL1Fee(bytes calldata transaction) external pure returns (uint256) {
        return (transaction.length + 68) * 0.05 gwei;
    }

    function getOperatorFee(uint256) external pure returns (uint256) {
        return 0;
    }
}

/// Pays from inside a contract, as an exchange's batch or a multisig does.
contract Forwarder {
    function pay(address payable to) external payable {
        to.transfer(msg.value);
    }

    /// Leaves a payment in the trace of a successful transaction without making it.
    function feint(address payable to) external payable {
        try this.payAndRevert{value: msg.value}(to) {} catch {}
    }

    function payAndRevert(address payable to) external payable {
        to.transfer(msg.value);
        revert();
    }
}
